DROP TABLE deleted_accounts, attempt_counters, account_tokens, authorizations, grant_revocations, identities, receipts, sessions;
