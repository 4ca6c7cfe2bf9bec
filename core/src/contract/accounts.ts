import {z} from 'zod';
import {done, email, name} from './fields';
import {route} from './route';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const password = z
  .string('required')
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'tooLong');
export const newPassword = password.min(MIN_PASSWORD_LENGTH, 'passwordLength');

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
});
export type User = z.infer<typeof user>;

export const accountRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Mail a link that creates an account',
    access: 'public',
    body: z.object({name, email}),
    response: done,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Get a sign-in token',
    access: 'public',
    body: z.object({email, password}),
    response: z.object({token: z.string(), user}),
  }),
  reset: route({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a link that sets a new password',
    access: 'public',
    body: z.object({email}),
    response: done,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token',
    access: 'user',
    response: done,
  }),
  read: route({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'user',
    response: user,
  }),
  rename: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, in every venue',
    access: 'user',
    body: z.object({name}),
    response: user,
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, and sign out your other devices',
    access: 'user',
    body: z.object({currentPassword: password, newPassword}),
    response: done,
  }),
};
