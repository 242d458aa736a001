// Import this before any module that uses firebase-admin.
import { getAdminEnvironment, getEmulatorAddress } from './address';

Object.assign(process.env, getAdminEnvironment(getEmulatorAddress()));
