export const entranceChange = ({ run }) =>
  run('alter table properties add column "entranceCodeChangedAt" text');
