import fc from 'fast-check';

// A fixed seed makes every run test the same cases. PROPERTY_SEED explores others.
fc.configureGlobal({ seed: Number(process.env['PROPERTY_SEED'] ?? 20270110) });
