import { z } from 'zod';

// By default zod compiles object schemas with `new Function`, which the Content-Security-Policy forbids.
z.config({ jitless: true });
