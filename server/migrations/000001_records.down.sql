DROP TABLE idempotency_keys, tombstones, visitors, open_houses, email_templates, archived_questions,
    question_sets, photos, listings, agents, sync_state;
