require('./manifest').restoreManifest();
