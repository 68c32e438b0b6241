CREATE TABLE `audio_hints` (
	`hint_key` text PRIMARY KEY NOT NULL,
	`audio_id` text NOT NULL,
	FOREIGN KEY (`audio_id`) REFERENCES `audio_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `audio_refs` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`local_path` text NOT NULL,
	`duration_sec` real NOT NULL,
	`imported_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loose_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `phase_logs` (
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`piece_slot` integer,
	`phase_name` text NOT NULL,
	`round` integer,
	`planned_sec` integer NOT NULL,
	`actual_sec` integer NOT NULL,
	`skipped` integer NOT NULL,
	`bpm` integer,
	PRIMARY KEY(`session_id`, `position`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`config` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_name_key_unique` ON `plans` (`name_key`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`local_path` text NOT NULL,
	`medium` text NOT NULL,
	`duration_sec` real NOT NULL,
	`size_bytes` integer NOT NULL,
	`bpm` integer NOT NULL,
	`pieces` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `recordings_by_date` ON `recordings` (`created_at`,`size_bytes`);--> statement-breakpoint
CREATE INDEX `recordings_by_session` ON `recordings` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`total_sec` integer NOT NULL,
	`status` text NOT NULL,
	`piece1_label` text,
	`piece2_label` text,
	`plan_name` text,
	`rating` integer,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`started_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`daily_aim_min` integer NOT NULL,
	`recap_auto_start` integer NOT NULL,
	`learner_name` text NOT NULL,
	`csv_semicolons` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `setup` (
	`id` integer PRIMARY KEY NOT NULL,
	`config` text NOT NULL,
	`plan_id` text,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `unfinished` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`checkpoint` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
