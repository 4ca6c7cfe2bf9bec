import {expect} from '@playwright/test';
import {button, field} from '../support/actions';

export const setPasswordFromMail = async (page, server, email, password) => {
  await page.goto((await server.mailbox.take(email)).link);
  await field(page, 'Password').fill(password);
  await button(page, 'Set password').click();
  await expect(field(page, 'Password')).toBeHidden();
  await page.goto('/app/');
};
