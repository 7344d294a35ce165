export const roomCheck = ({ run }) => run('alter table stays add column "roomCheckedAt" text');
