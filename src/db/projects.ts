import type { Project } from '../domain/records';
import { defineTable } from './table';

export const projectsTable = defineTable<Project>('projects', [
  'id',
  'name',
  'status',
  'notes',
  'createdAt',
  'updatedAt',
]);
