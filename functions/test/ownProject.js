// Each test file gets an empty project of its own on the emulators.
process.env.GCLOUD_PROJECT = `demo-test-${require('node:crypto').randomBytes(6).toString('hex')}`;
