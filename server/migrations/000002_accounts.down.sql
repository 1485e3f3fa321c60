DROP TABLE receipts, sessions;
