CREATE TABLE `autopilotRuns` (
	`id` text PRIMARY KEY NOT NULL,
	`ts` text NOT NULL,
	`date` text NOT NULL,
	`trigger` text NOT NULL,
	`addedCount` integer NOT NULL,
	`movedCount` integer NOT NULL,
	`removedCount` integer NOT NULL,
	`undone` integer NOT NULL,
	`edit` text
);
--> statement-breakpoint
CREATE INDEX `autopilotRunsByDate` ON `autopilotRuns` (`date`);--> statement-breakpoint
CREATE INDEX `autopilotRunsWithEdit` ON `autopilotRuns` (`id`) WHERE "autopilotRuns"."edit" is not null;--> statement-breakpoint
CREATE TABLE `blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`demand` text NOT NULL,
	`locked` integer NOT NULL,
	`source` text NOT NULL,
	`done` integer NOT NULL,
	`skipped` integer NOT NULL,
	`replanned` integer NOT NULL,
	`taskId` text,
	`habitId` text,
	`routineId` text,
	`titleKey` text,
	`placementReason` text,
	`requestedStart` text,
	FOREIGN KEY (`taskId`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`habitId`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`routineId`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `blocksByDate` ON `blocks` (`date`);--> statement-breakpoint
CREATE INDEX `blocksByTask` ON `blocks` (`taskId`) WHERE "blocks"."taskId" is not null;--> statement-breakpoint
CREATE INDEX `blocksByHabit` ON `blocks` (`habitId`) WHERE "blocks"."habitId" is not null;--> statement-breakpoint
CREATE INDEX `blocksByRoutine` ON `blocks` (`routineId`) WHERE "blocks"."routineId" is not null;--> statement-breakpoint
CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`mood` integer NOT NULL,
	`energy` integer NOT NULL,
	`sleepQuality` integer NOT NULL,
	`note` text NOT NULL,
	`sleepMin` integer,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `checkIns_date_unique` ON `checkIns` (`date`);--> statement-breakpoint
CREATE TABLE `dailyScores` (
	`date` text PRIMARY KEY NOT NULL,
	`bodyBattery` integer NOT NULL,
	`integrity` integer NOT NULL,
	`signal` text NOT NULL,
	`focusMin` integer NOT NULL,
	`hasPlan` integer NOT NULL,
	`hasActivity` integer NOT NULL,
	`waterGoalMl` integer NOT NULL,
	`caffeineCapMg` integer NOT NULL,
	`caffeineCutoff` text NOT NULL,
	`focusTargetMin` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dayPlans` (
	`date` text PRIMARY KEY NOT NULL,
	`deletedKeys` text NOT NULL,
	`includesWorkTasks` integer NOT NULL,
	`summary` text
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`kind` text NOT NULL,
	`expiresAt` text,
	`checkedAt` text NOT NULL,
	`observedAt` text NOT NULL,
	`offlineMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `experiments` (
	`id` text PRIMARY KEY NOT NULL,
	`hypothesis` text NOT NULL,
	`metric` text NOT NULL,
	`change` text NOT NULL,
	`start` text NOT NULL,
	`days` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focusSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`blockId` text,
	`date` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`plannedMin` integer NOT NULL,
	`actualMin` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `focusSessionsByDate` ON `focusSessions` (`date`);--> statement-breakpoint
CREATE TABLE `habitLogs` (
	`habitId` text NOT NULL,
	`date` text NOT NULL,
	`done` integer NOT NULL,
	`skipped` integer NOT NULL,
	`streak` integer NOT NULL,
	PRIMARY KEY(`habitId`, `date`),
	FOREIGN KEY (`habitId`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `habitLogsByDate` ON `habitLogs` (`date`);--> statement-breakpoint
CREATE INDEX `habitLogsByStreak` ON `habitLogs` (`habitId`,`streak`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`window` text NOT NULL,
	`durationMin` integer NOT NULL,
	`archived` integer NOT NULL,
	`createdAt` text NOT NULL,
	`schedules` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `healthDaily` (
	`date` text PRIMARY KEY NOT NULL,
	`sleepMin` integer,
	`hrvMs` real,
	`steps` integer,
	`activeKcal` real,
	`restingHr` real,
	`wakeTime` text,
	`sleepSource` text,
	`hrvMethod` text,
	`syncedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `intakeLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`ts` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`drinkType` text
);
--> statement-breakpoint
CREATE INDEX `intakeLogsByDate` ON `intakeLogs` (`date`);--> statement-breakpoint
CREATE TABLE `moodLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`ts` text NOT NULL,
	`date` text NOT NULL,
	`mood` integer,
	`energy` integer
);
--> statement-breakpoint
CREATE INDEX `moodLogsByDate` ON `moodLogs` (`date`);--> statement-breakpoint
CREATE TABLE `pulseReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`ts` text NOT NULL,
	`date` text NOT NULL,
	`bpm` integer NOT NULL,
	`quality` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pulseReadingsByTime` ON `pulseReadings` (`ts`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`demand` text NOT NULL,
	`startTime` text NOT NULL,
	`durationMin` integer NOT NULL,
	`weekdays` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`excludedDates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`locale` text NOT NULL,
	`wakeTime` text NOT NULL,
	`sleepTime` text NOT NULL,
	`waterGoalMl` integer NOT NULL,
	`caffeineCapMg` integer NOT NULL,
	`caffeineCutoff` text NOT NULL,
	`shutdownTime` text NOT NULL,
	`healthLinked` integer NOT NULL,
	`autopilot` integer NOT NULL,
	`workStartTime` text NOT NULL,
	`workEndTime` text NOT NULL,
	`workDays` text NOT NULL,
	`focusTargetMin` integer NOT NULL,
	`peakOffsetHours` integer NOT NULL,
	`blockRemindersEnabled` integer NOT NULL,
	`energyPromptsEnabled` integer NOT NULL,
	`calendarIds` text NOT NULL,
	`theme` text NOT NULL,
	`onboarded` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`durationMin` integer NOT NULL,
	`demand` text NOT NULL,
	`priority` text NOT NULL,
	`dueDate` text,
	`earliestDate` text,
	`timeWindow` text NOT NULL,
	`createdAt` text NOT NULL,
	`completedAt` text
);
--> statement-breakpoint
CREATE INDEX `tasksByCompletion` ON `tasks` (`completedAt`);--> statement-breakpoint
CREATE TABLE `visionCards` (
	`id` text PRIMARY KEY NOT NULL,
	`imageUri` text NOT NULL,
	`caption` text NOT NULL,
	`order` integer NOT NULL
);
