import { describeMerge, describeRemoval } from '../../../src/domain/backup/descriptions';
import { Workspace } from '../../support/workspace';

function createSizedRecords(threadCount, projectCount) {
  const workspace = new Workspace();
  workspace.addThreads(threadCount);
  workspace.addProjects(projectCount);
  return workspace.records;
}

test('Merge is described by records added, counts raised and reservations trimmed', () => {
  const summary = {
    addedThreadCount: 5,
    addedProjectCount: 1,
    addedRequirementCount: 4,
    raisedThreadCount: 3,
    trimmedReservationCount: 2,
  };
  expect(describeMerge(summary)).toMatch(
    /Adds 5 threads, 1 project and 4 requirements.*Raises the count of 3 threads.*Trims 2 reservations/,
  );
});

test('a removal is described by the records removed', () => {
  expect(describeRemoval(createSizedRecords(2, 1), false)).toContain('2 threads and 1 project');
});

test.each([
  [51, 0, false, true],
  [0, 4, false, true],
  [50, 3, false, false],
  [51, 4, true, false],
])(
  'removing %d threads and %d projects with isPro %s warns that restoring needs Pro: %s',
  (threadCount, projectCount, isPro, expected) => {
    const description = describeRemoval(createSizedRecords(threadCount, projectCount), isPro);
    expect(description.includes('will need Pro')).toBe(expected);
  },
);
