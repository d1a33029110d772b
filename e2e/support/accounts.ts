// Fills in the account forms.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { newPhoneNumber, PASSWORD } from './api';
import { button, field } from './find';

type SignUpFields = Partial<Record<'name' | 'phone' | 'email' | 'password', string>>;

/** Sends the form, and returns the email. */
export async function fillSignUp(page: Page, fields: SignUpFields = {}): Promise<string> {
  const {
    name = 'Sam',
    phone = newPhoneNumber(),
    email = `${randomUUID()}@example.com`,
    password = PASSWORD,
  } = fields;
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
  await field(page, 'Email').fill(email);
  await field(page, 'Home club').fill('Old Mill');
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  return email;
}

export async function signInAs(page: Page, email: string, password = PASSWORD): Promise<void> {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}
