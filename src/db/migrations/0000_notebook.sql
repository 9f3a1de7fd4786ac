CREATE TABLE `deletions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`seen_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`block_id` text PRIMARY KEY NOT NULL,
	`target` text NOT NULL,
	`base_content_version` text,
	`actor` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_references` (
	`block_id` text NOT NULL,
	`owner_type` text NOT NULL,
	`file_id` text NOT NULL,
	PRIMARY KEY(`block_id`, `owner_type`, `file_id`),
	FOREIGN KEY (`file_id`) REFERENCES `media_files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `file_references_file` ON `file_references` (`file_id`);--> statement-breakpoint
CREATE TABLE `media_files` (
	`id` text PRIMARY KEY NOT NULL,
	`local_path` text NOT NULL,
	`thumbnail_path` text,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`state` text NOT NULL,
	`recovery` text,
	`remote_id` text,
	`upload_state` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_files_state` ON `media_files` (`state`,`upload_state`);--> statement-breakpoint
CREATE TABLE `pending_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `agenda_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`write_id` text NOT NULL,
	`folder_id` text NOT NULL,
	`class_id` text,
	`title` text NOT NULL,
	`due_at` integer NOT NULL,
	`reminder_offset_min` integer,
	`status` text NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`class_id`) REFERENCES `class_entries`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `agenda_items_folder` ON `agenda_items` (`folder_id`,`deleted_at`,`status`,`due_at`);--> statement-breakpoint
CREATE INDEX `agenda_items_class` ON `agenda_items` (`class_id`);--> statement-breakpoint
CREATE INDEX `agenda_items_due` ON `agenda_items` (`deleted_at`,`status`,`due_at`,`folder_id`);--> statement-breakpoint
CREATE TABLE `blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`write_id` text NOT NULL,
	`class_id` text NOT NULL,
	`section` text NOT NULL,
	`position` real NOT NULL,
	`author_role` text NOT NULL,
	`teacher_label` text,
	`content_version` text NOT NULL,
	`conflict_of_id` text,
	`content` text NOT NULL,
	FOREIGN KEY (`class_id`) REFERENCES `class_entries`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `blocks_class` ON `blocks` (`class_id`,`deleted_at`,`section`,`position`);--> statement-breakpoint
CREATE TABLE `class_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`write_id` text NOT NULL,
	`folder_id` text NOT NULL,
	`number` integer NOT NULL,
	`date` text NOT NULL,
	`title` text,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `class_entries_folder` ON `class_entries` (`folder_id`,`deleted_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `class_entries_live_number` ON `class_entries` (`folder_id`,`number`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `class_entries_live_date` ON `class_entries` (`date`,`created_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`write_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`speech_language` text,
	`teacher_label` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`write_id` text NOT NULL,
	`type` text NOT NULL,
	`purged_at` integer NOT NULL
);
