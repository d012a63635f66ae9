// Package jobs runs scheduled maintenance, each job on one instance at a time.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// Job is an idempotent task.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs jobs on their schedules until ctx is done, then waits for the running ones.
func RunScheduler(ctx context.Context, db *gorm.DB, logger *slog.Logger, jobs []Job) error {
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := runWithLock(ctx, db, job); err != nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job name=%s schedule=%q: %w", job.Name, job.Schedule, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// runWithLock runs job under an advisory lock. It does nothing if another instance holds the lock.
func runWithLock(ctx context.Context, db *gorm.DB, job Job) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var acquired bool
		if err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtext(?))", job.Name).Scan(&acquired).Error; err != nil {
			return fmt.Errorf("acquire advisory lock: %w", err)
		}
		if !acquired {
			return nil
		}
		return job.Run(ctx)
	})
}
