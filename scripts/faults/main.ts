import { withScratch } from '../support/scratch';
import { behindProxy, embedded } from './scenarios';

const audits = {
  'two servers, nginx, Postgres': await withScratch(behindProxy),
  'embedded server': await withScratch(embedded),
};
console.table(audits);

const isSound = Object.values(audits).every(
  ({ lost, reservedTwice, refused }) => lost + reservedTwice + refused === 0,
);
process.exitCode = isSound ? 0 : 1;
