DROP TABLE unsubscribe_tokens, suppressions, deliveries, erased_follow_ups, email_messages;
