const { requirePrerequisites } = require('../dev/stack/prerequisites');

requirePrerequisites(['go', 'postgres', 'redis', 'chromium']);
