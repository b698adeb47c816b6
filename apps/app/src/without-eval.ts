import { config } from 'zod';

// zod would otherwise try to compile its schemas, which the content security policy forbids.
// It must hear this before any schema is defined.
config({ jitless: true });
