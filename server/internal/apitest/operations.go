package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// Summary is the Summary schema. A null savedAt is the empty string.
type Summary struct {
	SavedAt     string
	Cursor      string
	MetricCount int
	EntryCount  int
}

// Download is the RestoreResponse or SyncResponse schema.
type Download struct {
	Metrics      []Object
	Entries      []Object
	ChartConfigs []Object
	SavedAt      string
	Cursor       string
}

// Workbook is the Workbook schema.
type Workbook struct {
	ID        string
	Name      string
	SizeBytes int
}

// SaveRecords calls PUT /data, which must succeed, and returns the cursor.
func (c *Client) SaveRecords(records ...Record) string {
	c.t.Helper()
	var response struct{ Cursor string }
	c.SendJSON(http.MethodPut, "/data", NewRecordSet(records...)).RequireJSON(http.StatusOK, &response)
	return response.Cursor
}

// RestoreRecords calls GET /data, which must succeed.
func (c *Client) RestoreRecords() (download Download) {
	c.t.Helper()
	c.Get("/data").RequireJSON(http.StatusOK, &download)
	return download
}

// PostSync calls POST /sync, without a cursor if cursor is empty.
func (c *Client) PostSync(cursor string, records ...Record) Response {
	c.t.Helper()
	body := NewRecordSet(records...)
	if cursor != "" {
		body["cursor"] = cursor
	}
	return c.SendJSON(http.MethodPost, "/sync", body)
}

// SyncAll is a PostSync without a cursor that must succeed.
func (c *Client) SyncAll(records ...Record) Download {
	c.t.Helper()
	return c.SyncSince("", records...)
}

// SyncSince is a PostSync that must succeed.
func (c *Client) SyncSince(cursor string, records ...Record) (download Download) {
	c.t.Helper()
	c.PostSync(cursor, records...).RequireJSON(http.StatusOK, &download)
	return download
}

// GetSummary calls GET /data/summary, which must succeed.
func (c *Client) GetSummary() (summary Summary) {
	c.t.Helper()
	c.Get("/data/summary").RequireJSON(http.StatusOK, &summary)
	return summary
}

// DeleteData calls DELETE /data, which must succeed.
func (c *Client) DeleteData() {
	c.t.Helper()
	c.SendJSON(http.MethodDelete, "/data", nil).RequireStatus(http.StatusNoContent)
}

// RevokeToken calls POST /auth/logout, which must succeed.
func (c *Client) RevokeToken() {
	c.t.Helper()
	c.SendJSON(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)
}

// DeleteAccount calls DELETE /account, which must succeed.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.SendJSON(http.MethodDelete, "/account", Object{"password": Password}).RequireStatus(http.StatusNoContent)
}

// FormPart is a file in a multipart form.
type FormPart struct {
	FieldName string
	Filename  string
	Content   string
}

// PostWorkbookForm calls POST /workbooks.
func (c *Client) PostWorkbookForm(parts ...FormPart) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, part := range parts {
		writer, err := form.CreateFormFile(part.FieldName, part.Filename)
		require.NoError(c.t, err)
		_, err = writer.Write([]byte(part.Content))
		require.NoError(c.t, err)
	}
	require.NoError(c.t, form.Close())
	header := http.Header{"Content-Type": {form.FormDataContentType()}}
	return c.SendRequest(Request{Method: http.MethodPost, Path: "/workbooks", Header: header, Body: body.Bytes()})
}

// UploadWorkbook is a PostWorkbookForm that must succeed.
func (c *Client) UploadWorkbook(filename, content string) (workbook Workbook) {
	c.t.Helper()
	c.PostWorkbookForm(FormPart{"file", filename, content}).RequireJSON(http.StatusCreated, &workbook)
	return workbook
}

// ListWorkbooks calls GET /workbooks, which must succeed.
func (c *Client) ListWorkbooks() []Workbook {
	c.t.Helper()
	var response struct{ Workbooks []Workbook }
	c.Get("/workbooks").RequireJSON(http.StatusOK, &response)
	return response.Workbooks
}
