import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { users } from '../../server/data/collections';
import { devEndpoints } from './devEndpoints';
import { devServices } from './devServices';

const hubUrl = defineString('HUB_URL');
const app = initializeApp();
const backend = { db: getFirestore(app), auth: getAuth(app), logError };

// Connects when the stack warms a function, so that its first real call does not have to.
onInit(() => Promise.all([users(backend.db).doc('nobody').get(), backend.auth.listUsers(1)]));

module.exports = devEndpoints((request) =>
  devServices({ ...backend, hubUrl: hubUrl.value() }, request),
);
