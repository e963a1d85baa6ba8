import type { Thread } from '../domain/records';
import { defineTable } from './table';

export const threadsTable = defineTable<Thread>('threads', [
  'id',
  'key',
  'brand',
  'code',
  'name',
  'hex',
  'labL',
  'labA',
  'labB',
  'ownedSkeins',
  'dyeLot',
  'notes',
  'createdAt',
  'updatedAt',
]);
