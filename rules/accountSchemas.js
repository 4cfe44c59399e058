import { object } from 'yup';
import { choice, email, flag, password, text, uuid } from './fields.js';
import { ROLES } from './vocabulary.js';

const name = () => text(200).required('Enter a name');
const address = () => email().required('Enter an email address');
const token = () => text(500).required('Open the link that you were given');
const newPassword = () => password(8);

export const signInSchema = object({ email: address(), password: password() });

export const setupSchema = object({
  token: token(),
  name: name(),
  email: address(),
  password: newPassword(),
});

export const acceptInviteSchema = object({ token: token(), password: newPassword() });

export const changePasswordSchema = object({
  currentPassword: password(),
  newPassword: newPassword(),
});

export const userSchema = object({
  name: name(),
  email: address(),
  role: choice(ROLES).required('Choose a role'),
  organisationId: uuid(),
  isAdmin: flag(),
});

/** The rules that span a user's fields, as a message a field. */
export function roleErrors({ role, organisationId, isAdmin }) {
  const errors = {};
  if (role === 'client' && !organisationId) errors.organisationId = 'Choose an organisation';
  if (role !== 'client' && organisationId) {
    errors.organisationId = 'Only a client belongs to an organisation';
  }
  if (role !== 'planner' && isAdmin) errors.isAdmin = 'Only a planner can be an admin';
  return errors;
}
