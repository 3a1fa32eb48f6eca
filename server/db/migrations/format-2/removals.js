export const removals = ({ ascii, clustered }) => [
  `create table removed_users (
    id_hash ${ascii} primary key,
    removed_at ${ascii} not null,
    erased_at ${ascii}
  ) ${clustered}`,
  // One entry stands for all earlier deletions, so that a large file is cleared of them too.
  `insert into removed_users (id_hash, removed_at)
    select 'before format 2', max(created_at) from deletion_requests where state = 'done'
    group by state`,
];
