CREATE TABLE `refused_writes` (
	`id` text PRIMARY KEY NOT NULL,
	`write_id` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`schema_version` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`base_content_version` text,
	`known_writes` text NOT NULL
);
