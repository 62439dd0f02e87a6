export const LOGINS_PATH = '/dev/logins';

/** The demo's accounts that one tap signs in to. */
export const TEST_LOGINS = {
  Talent: 'ines.araujo@example.com',
  Recruiter: 'rui.costa@douro-marine.example',
  Admin: 'marta.reis@douro-marine.example',
};
