import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Phone } from './phone';

export const PASSWORD = 'a long password';
export const SNOOZE = /^Snooze/;
export const NUDGE = /^Nudge /;

export async function signUp(phone: Phone, name: string) {
  phone.email = `${randomUUID().slice(0, 8)}@twinbell.test`;
  await phone.tap('Create an account');
  await phone.fill('Display name', name);
  await phone.fill('Email', phone.email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create account');
  await phone.sees('No alarms yet');
}

export async function signIn(phone: Phone, email: string, password = PASSWORD) {
  phone.email = email;
  await phone.fill('Email', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
  await expect(phone.button('Add alarm')).toBeVisible();
}

export async function signOut(phone: Phone) {
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('Your alarms will not ring on this phone');
  await phone.tap('Sign out');
  await expect(phone.button('Create an account')).toBeVisible();
}

/** A weekday alarm. `customise` runs in the editor before it is saved. */
export async function setAlarm(phone: Phone, time = '07:00', customise?: () => Promise<unknown>) {
  await phone.tap('Add alarm');
  if (time !== '07:00') {
    await phone.fill('Hour', time.slice(0, 2));
    await phone.fill('Minute', time.slice(3));
  }
  await customise?.();
  await phone.tap('Save');
  await expect(phone.button('Add alarm')).toBeVisible();
}

export const problemOn = async (phone: Phone) =>
  String(await phone.role('math').getAttribute('aria-label'));

export function workOut(problem: string): number {
  const [a = NaN, b = NaN, c] = problem.split(/\D+/).map(Number);
  if (c === undefined) return a + b;
  return /minus|−/.test(problem) ? a * b - c : a * b + c;
}

/** Reads the problem as a screen reader would, and types an answer that is `offBy` from right. */
export async function typeAnswer(phone: Phone, offBy = 0) {
  for (const digit of String(workOut(await problemOn(phone)) + offBy)) await phone.tap(digit);
}

export async function answer(phone: Phone, offBy = 0) {
  await typeAnswer(phone, offBy);
  await phone.tap('Check answer');
}

export async function solve(phone: Phone, problems = 2) {
  for (let solved = 0; solved < problems; solved++) await answer(phone);
}

export async function wakeUp(phone: Phone) {
  await phone.tap('Dismiss');
  await solve(phone);
  await phone.sees(/You're up at/);
}

export async function buyPro(phone: Phone, plan: 'Monthly' | 'Lifetime' = 'Lifetime') {
  await phone.tap('Settings');
  await phone.tap(/^Get Pro/);
  await phone.tap(new RegExp(`^${plan}`), 'radio');
  await phone.tap(plan === 'Monthly' ? 'Subscribe' : 'Buy lifetime');
  await phone.tap('Confirm purchase');
  await phone.sees('Pro is unlocked');
  await phone.tap('Back');
}

export async function createInvite(phone: Phone) {
  await phone.tap('Partner', 'tab');
  await phone.tap('Create invite');
  return phone.text(/^[A-Z2-9]{6}$/).innerText();
}

export async function enterCode(phone: Phone, code: string) {
  await phone.tap('Partner', 'tab');
  await phone.tap('Enter code');
  await phone.fill('Invite code', code);
  await phone.tap('Pair');
}

export async function pair(inviter: Phone, joiner: Phone) {
  await enterCode(joiner, await createInvite(inviter));
  await Promise.all([inviter, joiner].map((phone) => phone.sees('Last seven mornings')));
}
