DROP TABLE deleted_accounts, attempt_counters, account_tokens, authorizations, identities, receipts, sessions;
