package httpapi_test

import (
	"mime"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

func newFilePart(filename, content string) apitest.FormPart {
	return apitest.FormPart{FieldName: "file", Filename: filename, Content: content}
}

func TestDownloadReturnsUploadedBytes(t *testing.T) {
	_, user := startWithUser(t)
	const content = "PK\x03\x04\x00\xff\r\n--"

	workbook := user.UploadWorkbook("export.xlsx", content)

	assert.Equal(t, content, string(user.Get("/workbooks/"+workbook.ID).Body))
}

func TestListReturnsNewestWorkbookFirst(t *testing.T) {
	_, user := startWithUser(t)
	olderID := user.UploadWorkbook("older.xlsx", "1").ID
	newerID := user.UploadWorkbook("newer.xlsx", "22").ID

	assert.Equal(t, []apitest.Workbook{
		{ID: newerID, Name: "newer.xlsx", SizeBytes: 2},
		{ID: olderID, Name: "older.xlsx", SizeBytes: 1},
	}, user.ListWorkbooks())
}

func TestWorkbookNameIsPercentDecoded(t *testing.T) {
	_, user := startWithUser(t)
	expectedNameByFilename := map[string]string{
		"M%C3%A4rz%20export.xlsx": "März export.xlsx",
		"März export.xlsx":        "März export.xlsx",
		"100% + more.xlsx":        "100% + more.xlsx",
	}

	for filename, expectedName := range expectedNameByFilename {
		assert.Equal(t, expectedName, user.UploadWorkbook(filename, "content").Name)
	}
}

func TestWorkbookNameStaysTextInHeader(t *testing.T) {
	_, user := startWithUser(t)

	for _, name := range []string{`a"; b=\c.xlsx`, "a\r\nSet-Cookie: b=c", "../日記 💧.xlsx"} {
		workbook := user.UploadWorkbook(url.PathEscape(name), "content")

		_, parameters, err := mime.ParseMediaType(user.Get("/workbooks/" + workbook.ID).Header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, map[string]string{"filename": name}, parameters)
	}
}

func TestDeleteWorkbookRemovesOnlyItsRowAndFile(t *testing.T) {
	server, user := startWithUser(t)
	deleted, retained := user.UploadWorkbook("deleted.xlsx", "content"), user.UploadWorkbook("retained.xlsx", "content")

	user.SendJSON(http.MethodDelete, "/workbooks/"+deleted.ID, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []apitest.Workbook{retained}, user.ListWorkbooks())
	assert.Len(t, server.ListWorkbookFiles(), 1)
	user.Get("/workbooks/" + retained.ID).RequireStatus(http.StatusOK)
}

func TestMalformedWorkbookIDIsNotFound(t *testing.T) {
	_, user := startWithUser(t)

	for _, method := range []string{http.MethodGet, http.MethodDelete} {
		user.SendJSON(method, "/workbooks/export.xlsx", nil).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestConcurrentUploadsStopAtTenWorkbooks(t *testing.T) {
	server, user := startWithUser(t)

	statuses := make([]int, 12)
	var uploads sync.WaitGroup
	for index := range statuses {
		uploads.Go(func() { statuses[index] = user.PostWorkbookForm(newFilePart("export.xlsx", "content")).Status })
	}
	uploads.Wait()

	assert.ElementsMatch(t, []int{201, 201, 201, 201, 201, 201, 201, 201, 201, 201, 422, 422}, statuses)
	assert.Len(t, server.ListWorkbookFiles(), 10)
}

func TestWorkbookSizeLimitIs25MiB(t *testing.T) {
	_, user := startWithUser(t)
	content := strings.Repeat("x", 25<<20)

	user.PostWorkbookForm(newFilePart("export.xlsx", content)).RequireStatus(http.StatusCreated)
	response := user.PostWorkbookForm(newFilePart("export.xlsx", content+"x"))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large"), "25 MB")
}

func TestInvalidWorkbookFormIsRejected(t *testing.T) {
	server, user := startWithUser(t)
	validPart := newFilePart("export.xlsx", "content")
	testCases := []struct {
		parts           []apitest.FormPart
		expectedMessage string
	}{
		{nil, `one part, named "file"`},
		{[]apitest.FormPart{validPart, validPart}, `one part, named "file"`},
		{[]apitest.FormPart{{FieldName: "other", Filename: "export.xlsx", Content: "content"}}, `one part, named "file"`},
		{[]apitest.FormPart{newFilePart("export.xlsx", "")}, "file must not be empty"},
		{[]apitest.FormPart{newFilePart("", "content")}, "filename must be text of 1 to 255 characters"},
		{[]apitest.FormPart{newFilePart(strings.Repeat("x", 256), "content")}, "filename must be text of 1 to 255 characters"},
	}

	for _, testCase := range testCases {
		message := user.PostWorkbookForm(testCase.parts...).RequireError(http.StatusBadRequest, "invalid_request")
		assert.Contains(t, message, testCase.expectedMessage)
	}
	assert.Empty(t, server.ListWorkbookFiles())
}

func TestTruncatedWorkbookIsNotStored(t *testing.T) {
	_, user := startWithUser(t)

	response := user.SendRequest(apitest.Request{
		Method: http.MethodPost,
		Path:   "/workbooks",
		Header: http.Header{"Content-Type": {"multipart/form-data; boundary=b"}},
		Body:   []byte("--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"export.xlsx\"\r\n\r\ncont"),
	})

	response.RequireError(http.StatusBadRequest, "invalid_request")
	assert.Empty(t, user.ListWorkbooks())
}

func TestJobRemovesOnlyOrphanedFiles(t *testing.T) {
	server, user := startWithUser(t)
	user.UploadWorkbook("retained.xlsx", "content")
	expectedFiles := server.ListWorkbookFiles()
	server.ExecuteSQL("DELETE FROM workbooks WHERE id = ?", user.UploadWorkbook("orphaned.xlsx", "content").ID)
	deletedUser := server.RegisterUser()
	deletedUser.UploadWorkbook("orphaned.xlsx", "content")
	server.ExecuteSQL("DELETE FROM users WHERE id = ?", deletedUser.UserID)

	server.RunJob("remove_orphaned_files")

	assert.Equal(t, expectedFiles, server.ListWorkbookFiles())
}
