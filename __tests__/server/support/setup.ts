// These tests start real processes and hash real passwords, on busy machines too.
jest.setTimeout(90_000);
