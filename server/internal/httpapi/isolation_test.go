package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

func TestUserCannotReadOtherUsersRecords(t *testing.T) {
	server, owner := startWithUser(t)
	metric := apitest.NewMetric()
	owner.SaveRecords(metric, apitest.NewEntry(metric), apitest.NewChartConfig(metric), apitest.NewMetric().DeleteAt(1))

	otherUser := server.RegisterUser()

	assert.Empty(t, otherUser.RestoreRecords().ListRecords())
	assert.Empty(t, otherUser.SyncAll().ListRecords())
	assert.Empty(t, otherUser.SyncSince(otherUser.GetSummary().Cursor).ListRecords())
}

func TestRejectedUploadReturnsOnlyOwnRecordsWithSameIDs(t *testing.T) {
	server, owner := startWithUser(t)
	metric := apitest.NewMetric().UpdateAt(9)
	owner.SaveRecords(metric, apitest.NewEntry(metric))
	otherUser := server.RegisterUser()
	otherMetric := metric.WithFields(object{"name": "Other"})

	download := otherUser.SyncSince(otherUser.SaveRecords(otherMetric), metric.DeleteAt(1))

	assertRecords(t, download, otherMetric)
}

func TestUserCannotChangeOtherUsersDataWithSameIDs(t *testing.T) {
	server, owner := startWithUser(t)
	metric := apitest.NewMetric()
	entry, chart := apitest.NewEntry(metric), apitest.NewChartConfig(metric)
	owner.SaveRecords(metric, entry, chart)
	workbook := owner.UploadWorkbook("export.xlsx", "content")
	expected := owner.SyncAll()

	operations := map[string]func(otherUser *apitest.Client){
		"save":           func(c *apitest.Client) { c.SaveRecords(metric.UpdateAt(1), entry.UpdateAt(1), chart.UpdateAt(1)) },
		"sync edits":     func(c *apitest.Client) { c.SyncAll(metric.UpdateAt(1), entry.UpdateAt(1), chart.UpdateAt(1)) },
		"sync deletions": func(c *apitest.Client) { c.SyncAll(metric.DeleteAt(1), entry.DeleteAt(1), chart.DeleteAt(1)) },
		"delete data":    (*apitest.Client).DeleteData,
		"delete account": (*apitest.Client).DeleteAccount,
		"erase hidden records": func(c *apitest.Client) {
			c.SyncAll(metric.DeleteAt(1))
			server.ExecuteSQL("UPDATE metrics SET stored_at = now() - interval '31 days'")
			server.RunJob("erase_hidden_records")
		},
	}
	for name, runOperation := range operations {
		otherUser := server.RegisterUser()
		otherUser.SaveRecords(metric, entry, chart)

		runOperation(otherUser)

		require.Equal(t, expected, owner.SyncAll(), name)
		require.Equal(t, "content", string(owner.Get("/workbooks/"+workbook.ID).Body), name)
	}
}

func TestUserCannotReadOtherUsersWorkbook(t *testing.T) {
	server, owner := startWithUser(t)
	workbook := owner.UploadWorkbook("export.xlsx", "content")

	otherUser := server.RegisterUser()

	assert.Empty(t, otherUser.ListWorkbooks())
	otherUser.Get("/workbooks/"+workbook.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestUserCannotDeleteOtherUsersWorkbook(t *testing.T) {
	server, owner := startWithUser(t)
	path := "/workbooks/" + owner.UploadWorkbook("export.xlsx", "content").ID

	server.RegisterUser().SendJSON(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "not_found")

	owner.Get(path).RequireStatus(http.StatusOK)
}
