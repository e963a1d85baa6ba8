import type { Requirement } from '../domain/records';
import { defineTable } from './table';

export const requirementsTable = defineTable<Requirement>('requirements', [
  'id',
  'projectId',
  'threadId',
  'key',
  'brand',
  'code',
  'hex',
  'neededSkeins',
  'reservedSkeins',
  'consumedSkeins',
  'updatedAt',
]);
