import {z} from 'zod';

// Imported before any schema is made. The web app's security policy forbids the `eval` that zod would try.
z.config({jitless: true});
