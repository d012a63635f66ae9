package main

import (
	"bytes"
	"fmt"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// durationSamples holds the measured durations by operation name.
type durationSamples map[string][]time.Duration

func (s durationSamples) measureOperation(name string, operation func()) {
	startTime := time.Now()
	operation()
	s[name] = append(s[name], time.Since(startTime))
}

func (s durationSamples) computeMedianMilliseconds(name string) float64 {
	sorted := slices.Sorted(slices.Values(s[name]))
	return sorted[len(sorted)/2].Seconds() * 1000
}

func (s durationSamples) computeRatio(numeratorName, denominatorName string) float64 {
	return s.computeMedianMilliseconds(numeratorName) / s.computeMedianMilliseconds(denominatorName)
}

func (s durationSamples) reportMedians(b *testing.B) {
	b.ReportMetric(0, "ns/op") // Hides the time per iteration, which is a sum of different operations.
	for name := range s {
		b.ReportMetric(s.computeMedianMilliseconds(name), name+"-ms")
	}
}

func reportWithTarget(b *testing.B, value float64, unit string, maximum float64) {
	b.Helper()
	b.ReportMetric(value, unit)
	assert.LessOrEqual(b, value, maximum, unit)
}

func readPeakMemoryMegabytes(b *testing.B, process serverProcess) float64 {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", process.command.Process.Pid))
	require.NoError(b, err)
	_, peakResidentSize, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes float64
	_, err = fmt.Sscan(peakResidentSize, &kibibytes)
	require.NoError(b, err)
	return kibibytes * 1024 / 1e6
}

// copyBaseline is a binary COPY of already encoded rows into an empty table with the indexes of entries.
type copyBaseline struct {
	b           *testing.B
	connection  *pgx.Conn
	encodedRows []byte
}

// newCopyBaseline takes the rows that are now in the table entries.
func newCopyBaseline(b *testing.B, databaseURL string) copyBaseline {
	connection, err := pgx.Connect(b.Context(), databaseURL)
	require.NoError(b, err)
	b.Cleanup(func() { connection.Close(b.Context()) })
	_, err = connection.Exec(b.Context(), "CREATE TABLE copy_baseline (LIKE entries INCLUDING ALL)")
	require.NoError(b, err)
	var encodedRows bytes.Buffer
	_, err = connection.PgConn().CopyTo(b.Context(), &encodedRows, "COPY entries TO STDOUT (FORMAT binary)")
	require.NoError(b, err)
	return copyBaseline{b, connection, encodedRows.Bytes()}
}

func (c copyBaseline) copyRows() {
	const statement = "COPY copy_baseline FROM STDIN (FORMAT binary)"
	_, err := c.connection.PgConn().CopyFrom(c.b.Context(), bytes.NewReader(c.encodedRows), statement)
	require.NoError(c.b, err)
}

func (c copyBaseline) truncateTable() {
	_, err := c.connection.Exec(c.b.Context(), "TRUNCATE copy_baseline")
	require.NoError(c.b, err)
}
