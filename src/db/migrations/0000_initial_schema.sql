CREATE TABLE `children` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birth_date` text NOT NULL,
	`colour` text NOT NULL,
	`created_at` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_plus` integer NOT NULL,
	`product_type` text NOT NULL,
	`expires_at` text,
	`will_auto_renew` integer NOT NULL,
	`checked_at` text
);
--> statement-breakpoint
CREATE TABLE `fairy_gifts` (
	`id` text PRIMARY KEY NOT NULL,
	`tooth_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer,
	`currency` text,
	`present_text` text,
	`letter_doc_id` text,
	FOREIGN KEY (`tooth_id`) REFERENCES `teeth`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`letter_doc_id`) REFERENCES `keepsake_docs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `fairy_gifts_tooth_type` ON `fairy_gifts` (`tooth_id`,`type`);--> statement-breakpoint
CREATE TABLE `keepsake_docs` (
	`id` text PRIMARY KEY NOT NULL,
	`child_id` text NOT NULL,
	`tooth_id` text,
	`kind` text NOT NULL,
	`template_id` text NOT NULL,
	`created_at` text NOT NULL,
	`pdf_uri` text,
	`letter` text,
	FOREIGN KEY (`child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tooth_id`) REFERENCES `teeth`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `keepsake_docs_child` ON `keepsake_docs` (`child_id`);--> statement-breakpoint
CREATE INDEX `keepsake_docs_tooth` ON `keepsake_docs` (`tooth_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`tooth_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`tooth_id`) REFERENCES `teeth`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_tooth` ON `photos` (`tooth_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`tooth_id` text NOT NULL,
	`fire_at` text NOT NULL,
	`os_notification_id` text,
	`status` text NOT NULL,
	FOREIGN KEY (`tooth_id`) REFERENCES `teeth`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_tooth` ON `reminders` (`tooth_id`);--> statement-breakpoint
CREATE INDEX `reminders_status` ON `reminders` (`status`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`numbering` text NOT NULL,
	`language` text NOT NULL,
	`appearance` text NOT NULL,
	`reminder_enabled` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`active_child_id` text,
	`tooth_character` text,
	`paper_size` text,
	`free_child_id` text,
	`last_export_at` text,
	`unexported_loss_count` integer NOT NULL,
	FOREIGN KEY (`active_child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`free_child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `teeth` (
	`id` text PRIMARY KEY NOT NULL,
	`child_id` text NOT NULL,
	`position` text NOT NULL,
	`state` text NOT NULL,
	`loose_date` text,
	`lost_date` text,
	`is_lost_date_approximate` integer NOT NULL,
	`adult_erupted_date` text,
	`story` text,
	`reminder_override_at` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`child_id`) REFERENCES `children`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `teeth_child_position` ON `teeth` (`child_id`,`position`);--> statement-breakpoint
CREATE INDEX `teeth_lost_date` ON `teeth` (`lost_date`);--> statement-breakpoint
CREATE INDEX `teeth_reminder_override_at` ON `teeth` (`reminder_override_at`);--> statement-breakpoint
CREATE TABLE `tooth_drafts` (
	`tooth_id` text PRIMARY KEY NOT NULL,
	`form_values` text NOT NULL,
	FOREIGN KEY (`tooth_id`) REFERENCES `teeth`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `unreferenced_files` (
	`file_uri` text PRIMARY KEY NOT NULL,
	`draft_tooth_id` text
);
