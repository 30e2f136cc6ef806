import type { Credentials } from '../accounts';

function getCredentials(name: string): Credentials {
  return { email: `${name}@example.com`, password: 'sitehour-demo' };
}

/** All scenes share the demo firm: a scene that saves anything uses the `firm` fixture instead. */
export const demoUsers = {
  owner: getCredentials('ana'),
  manager: getCredentials('marta'),
  hr: getCredentials('helen'),
  consultant: getCredentials('jonas'),
  nightShift: getCredentials('elena'),
  approver: getCredentials('priya'),
  unassigned: getCredentials('ben'),
};
