CREATE TABLE `text_kanji` (
	`text_id` text NOT NULL,
	`char` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`text_id`, `char`)
);
--> statement-breakpoint
CREATE INDEX `text_kanji_char` ON `text_kanji` (`char`);--> statement-breakpoint
CREATE TABLE `text_stats` (
	`text_id` text PRIMARY KEY NOT NULL,
	`phrase_count` integer DEFAULT 0 NOT NULL,
	`stale_count` integer DEFAULT 0 NOT NULL,
	`word_count` integer DEFAULT 0 NOT NULL,
	`known_count` integer DEFAULT 0 NOT NULL,
	`learning_count` integer DEFAULT 0 NOT NULL,
	`unique_words` integer DEFAULT 0 NOT NULL,
	`unique_kanji` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `text_words` (
	`text_id` text NOT NULL,
	`word_key` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`text_id`, `word_key`)
);
--> statement-breakpoint
CREATE INDEX `text_words_word` ON `text_words` (`word_key`);--> statement-breakpoint
CREATE TABLE `tokens` (
	`phrase_key` integer NOT NULL,
	`char_offset` integer NOT NULL,
	`length` integer NOT NULL,
	`reading` text NOT NULL,
	`word_key` integer NOT NULL,
	`kind` text NOT NULL,
	`counted` integer NOT NULL,
	`forms` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tokens_phrase` ON `tokens` (`phrase_key`);--> statement-breakpoint
CREATE INDEX `tokens_word` ON `tokens` (`word_key`,`phrase_key`);--> statement-breakpoint
CREATE TABLE `meta` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `remains` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`payload_json` text NOT NULL,
	PRIMARY KEY(`table_name`, `row_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`dirty` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`seen_stamp` integer DEFAULT -62167219200000 NOT NULL,
	`sent_stamp` integer,
	`sent_print` integer,
	`refusal` text,
	PRIMARY KEY(`table_name`, `row_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_state_dirty` ON `sync_state` (`dirty`,`row_id`);--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`role` text NOT NULL,
	`content` text NOT NULL,
	`corrections` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chat_messages_thread` ON `chat_messages` (`thread_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `chat_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `authors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `finishes` (
	`id` text PRIMARY KEY NOT NULL,
	`finished_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `phrases` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`text_id` text NOT NULL,
	`phrase_index` integer NOT NULL,
	`lead` text NOT NULL,
	`content` text NOT NULL,
	`start_ms` integer,
	`end_ms` integer,
	`ruby` text NOT NULL,
	`staleness` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `phrases_id` ON `phrases` (`id`,`text_id`);--> statement-breakpoint
CREATE INDEX `phrases_order` ON `phrases` (`text_id`,`phrase_index`);--> statement-breakpoint
CREATE INDEX `phrases_stale` ON `phrases` (`text_id`,`phrase_index`) WHERE staleness > 0;--> statement-breakpoint
CREATE TABLE `positions` (
	`id` text PRIMARY KEY NOT NULL,
	`phrase_id` text NOT NULL,
	`read_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `texts` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`author_id` text,
	`source_type` text NOT NULL,
	`media_kind` text,
	`tags` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `training_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`range_start` integer NOT NULL,
	`range_end` integer NOT NULL,
	`repeat` integer NOT NULL,
	`pause_after_phrase` integer NOT NULL,
	`loop` integer NOT NULL,
	`speed` real NOT NULL,
	`hide_text` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `word_choices` (
	`id` text PRIMARY KEY NOT NULL,
	`text_id` text NOT NULL,
	`phrase_id` text,
	`char_offset` integer,
	`surface` text NOT NULL,
	`lemma` text NOT NULL,
	`reading` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `markings` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`subject` text,
	`status` text NOT NULL,
	`word_count` integer NOT NULL,
	`marked_at` text NOT NULL,
	`undo_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`text_id` text PRIMARY KEY NOT NULL,
	`media_path` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`size` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `note_digests` (
	`id` text PRIMARY KEY NOT NULL,
	`opening` text NOT NULL,
	`search_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`target_id` text NOT NULL,
	`snippet` text NOT NULL,
	`word` text,
	`text_id` text,
	`phrase_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`folder` text,
	`title` text NOT NULL,
	`text_id` text,
	`body_html` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`text_ids` text NOT NULL,
	`unlocked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `kanji` (
	`char` text PRIMARY KEY NOT NULL,
	`seen_count` integer DEFAULT 0 NOT NULL,
	`id` text,
	`status` text DEFAULT 'unknown' NOT NULL,
	`due_at` text,
	`interval_days` integer DEFAULT 0 NOT NULL,
	`ease` real DEFAULT 2.5 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `kanji_id` ON `kanji` (`id`);--> statement-breakpoint
CREATE TABLE `study_days` (
	`id` text PRIMARY KEY NOT NULL,
	`day` text NOT NULL,
	`utc_offset` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `words` (
	`key` integer PRIMARY KEY NOT NULL,
	`lemma` text NOT NULL,
	`reading` text NOT NULL,
	`seen_count` integer DEFAULT 0 NOT NULL,
	`recency` integer DEFAULT 0 NOT NULL,
	`id` text,
	`status` text DEFAULT 'unknown' NOT NULL,
	`due_at` text,
	`interval_days` integer DEFAULT 0 NOT NULL,
	`ease` real DEFAULT 2.5 NOT NULL,
	`first_text_id` text,
	`first_phrase_id` text,
	`known_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `words_name` ON `words` (`lemma`,`reading`);--> statement-breakpoint
CREATE INDEX `words_reading` ON `words` (`reading`);--> statement-breakpoint
CREATE INDEX `words_id` ON `words` (`id`);--> statement-breakpoint
CREATE INDEX `words_frequency` ON `words` ("seen_count" desc);--> statement-breakpoint
CREATE INDEX `words_status` ON `words` (`status`,"seen_count" desc);--> statement-breakpoint
CREATE INDEX `words_recency` ON `words` (`recency`);--> statement-breakpoint
CREATE INDEX `words_status_recency` ON `words` (`status`,`recency`);--> statement-breakpoint
CREATE INDEX `words_due` ON `words` (`status`,`due_at`) WHERE due_at is not null;