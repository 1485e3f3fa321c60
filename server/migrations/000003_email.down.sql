DROP TABLE suppressions, email_messages;
