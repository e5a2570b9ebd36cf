/** On a phone, a tab that is out of sight is already out of reach. */
export { Fragment as TabPage } from 'react';
