CREATE TABLE `account_cache` (
	`id` integer PRIMARY KEY NOT NULL,
	`entitlement` text,
	`usage` text
);
--> statement-breakpoint
CREATE TABLE `ask_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`sources` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`thread_id`) REFERENCES `ask_threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ask_messages_by_thread` ON `ask_messages` (`thread_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `ask_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`attached_report` text
);
--> statement-breakpoint
CREATE INDEX `ask_threads_by_update` ON `ask_threads` (`updated_at`);--> statement-breakpoint
CREATE TABLE `body_fat_samples` (
	`health_sample_id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`body_fat_percent` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `body_fat_samples_by_date` ON `body_fat_samples` (`local_date`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `card_configs` (
	`card_id` text PRIMARY KEY NOT NULL,
	`is_visible` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`is_cumulative` integer NOT NULL,
	`overlay` text NOT NULL,
	`range_start_date` text,
	`range_end_date` text
);
--> statement-breakpoint
CREATE TABLE `detached_health_samples` (
	`health_sample_id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `estimate_drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`description` text NOT NULL,
	`local_date` text NOT NULL,
	`slot` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `excluded_days` (
	`local_date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercise_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`name` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`kcal` integer NOT NULL,
	`source` text NOT NULL,
	`is_untracked` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exercise_entries_by_date` ON `exercise_entries` (`local_date`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `goal_history` (
	`effective_date` text PRIMARY KEY NOT NULL,
	`intake_kcal` integer NOT NULL,
	`balance_kcal` integer NOT NULL,
	`target_weight_kg` real NOT NULL,
	`start_weight_kg` real,
	`protein_percent` integer NOT NULL,
	`fat_percent` integer NOT NULL,
	`carb_percent` integer NOT NULL,
	`salt_g` real NOT NULL,
	`step_count` integer NOT NULL,
	`sleep_minutes` integer NOT NULL,
	`water_ml` integer NOT NULL,
	`body_fat_percent` real
);
--> statement-breakpoint
CREATE TABLE `health_days` (
	`local_date` text PRIMARY KEY NOT NULL,
	`active_kcal` integer,
	`resting_kcal` integer,
	`step_count` integer,
	`sleep_minutes` integer,
	`water_ml` integer,
	`synced_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_sync_states` (
	`metric` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`record_keys` text NOT NULL,
	`last_synced_at` integer
);
--> statement-breakpoint
CREATE TABLE `meal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`name` text NOT NULL,
	`amount_g` real,
	`kcal` integer NOT NULL,
	`protein_g` real,
	`fat_g` real,
	`carb_g` real,
	`salt_g` real,
	`slot` text NOT NULL,
	`source` text NOT NULL,
	`ai_comment` text
);
--> statement-breakpoint
CREATE INDEX `meal_entries_by_date` ON `meal_entries` (`local_date`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`sex` text NOT NULL,
	`birth_year` integer NOT NULL,
	`height_cm` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`kcal` integer NOT NULL,
	`is_favorite` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`amount_g` real,
	`kcal` integer NOT NULL,
	`protein_g` real,
	`fat_g` real,
	`carb_g` real,
	`salt_g` real,
	`barcode` text,
	`is_favorite` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `setting_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`weight_kg` real NOT NULL,
	`body_fat_percent` real,
	`source` text NOT NULL,
	`health_sample_id` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weight_entries_health_sample_id_unique` ON `weight_entries` (`health_sample_id`);--> statement-breakpoint
CREATE INDEX `weight_entries_by_date` ON `weight_entries` (`local_date`,`occurred_at`);