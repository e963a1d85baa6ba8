// Foreign keys are deferred, because a commit updates a row by deleting and reinserting it.
export const CREATE_TABLES = `
CREATE TABLE threads (
  id TEXT PRIMARY KEY,
  key TEXT NOT NULL UNIQUE,
  brand TEXT NOT NULL CHECK (brand <> ''),
  code TEXT NOT NULL CHECK (code <> ''),
  name TEXT,
  hex TEXT NOT NULL CHECK (hex GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  labL REAL NOT NULL,
  labA REAL NOT NULL,
  labB REAL NOT NULL,
  ownedSkeins REAL NOT NULL CHECK (ownedSkeins >= 0 AND ownedSkeins * 4 = round(ownedSkeins * 4)),
  dyeLot TEXT,
  notes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'paused', 'finished')),
  notes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE requirements (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects (id) DEFERRABLE INITIALLY DEFERRED,
  threadId TEXT REFERENCES threads (id) DEFERRABLE INITIALLY DEFERRED,
  key TEXT NOT NULL,
  brand TEXT NOT NULL CHECK (brand <> ''),
  code TEXT NOT NULL CHECK (code <> ''),
  hex TEXT NOT NULL CHECK (hex GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  neededSkeins REAL NOT NULL CHECK (neededSkeins > 0 AND neededSkeins * 4 = round(neededSkeins * 4)),
  reservedSkeins REAL NOT NULL
    CHECK (reservedSkeins >= 0 AND reservedSkeins * 4 = round(reservedSkeins * 4)),
  consumedSkeins REAL NOT NULL
    CHECK (consumedSkeins >= 0 AND consumedSkeins * 4 = round(consumedSkeins * 4)),
  updatedAt TEXT NOT NULL,
  CHECK (reservedSkeins + consumedSkeins <= neededSkeins),
  CHECK (threadId IS NOT NULL OR reservedSkeins = 0)
) STRICT;

CREATE INDEX requirementsByProject ON requirements (projectId);
CREATE INDEX requirementsByThread ON requirements (threadId);

CREATE TABLE shoppingChecks (
  key TEXT PRIMARY KEY,
  checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE entitlementCache (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isPro INTEGER NOT NULL CHECK (isPro IN (0, 1)),
  productId TEXT,
  expiresAt TEXT,
  checkedAt TEXT NOT NULL
) STRICT;

CREATE TABLE preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  json TEXT NOT NULL CHECK (json_valid(json))
) STRICT;
`;
