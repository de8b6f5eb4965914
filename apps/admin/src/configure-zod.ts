import { z } from 'zod';

// The content security policy forbids `new Function`, which zod tries when it constructs a schema.
z.config({ jitless: true });
