package httpapi_test

import (
	"encoding/hex"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/app"
)

const privateText = "private-text"

// storePrivateText stores privateText in a record of each type, and as a workbook's name and content.
func storePrivateText(user *apitest.Client) apitest.Workbook {
	metric := apitest.NewMetric().WithFields(object{"name": privateText})
	user.SaveRecords(
		metric,
		apitest.NewEntry(metric).WithFields(object{"note": privateText}),
		apitest.NewChartConfig(metric).WithFields(object{"filters": object{"noteContains": privateText}}),
	)
	return user.UploadWorkbook(privateText, privateText)
}

// dumpDatabase returns every row as text, in which bytea values are hexadecimal.
func dumpDatabase(t *testing.T, server *apitest.Server) string {
	t.Helper()
	var dump []string
	for _, table := range listTables(t, server) {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT stored_row::text FROM "+table+" AS stored_row").Scan(&rows).Error)
		dump = append(dump, rows...)
	}
	return strings.Join(dump, "\n")
}

func useMasterKeys(masterKeys ...[]byte) apitest.Override {
	return func(options *app.Options) { options.Config.EncryptionKeys = masterKeys }
}

func TestDatabaseHoldsNoPlaintext(t *testing.T) {
	server, user := startWithUser(t)
	storePrivateText(user)
	resetCode := requestResetCode(server, user.Email)

	dump := dumpDatabase(t, server)

	require.Contains(t, dump, user.UserID)
	for _, plaintext := range []string{privateText, apitest.Password, user.Token, resetCode} {
		assert.NotContains(t, dump, plaintext)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(plaintext)))
	}
}

func TestWorkbookFileHoldsNoPlaintext(t *testing.T) {
	server, user := startWithUser(t)
	storePrivateText(user)

	path := server.ListWorkbookFiles()[0]
	content, err := os.ReadFile(path)

	require.NoError(t, err)
	assert.NotContains(t, path+string(content), privateText)
}

func TestLogHoldsNoContentOrCredentials(t *testing.T) {
	server, user := startWithUser(t)
	storePrivateText(user)
	user.PostSync("", apitest.NewMetric().WithFields(object{"kind": privateText})).RequireStatus(http.StatusBadRequest)
	resetCode := requestResetCode(server, user.Email)

	log := server.ReadLog()

	require.Contains(t, log, "route=/sync status=400")
	for _, secret := range []string{privateText, apitest.Password, user.Token, user.Email, resetCode} {
		assert.NotContains(t, log, secret)
	}
}

func TestCiphertextMovedToAnotherRowFailsToDecrypt(t *testing.T) {
	server, user := startWithUser(t)
	source := apitest.NewMetric()
	user.SaveRecords(source, apitest.NewMetric())

	server.ExecuteSQL("UPDATE metrics SET ciphertext = (SELECT ciphertext FROM metrics WHERE id = ?)", source.ID())

	user.Get("/data").RequireError(http.StatusInternalServerError, "internal_error")
	assert.Contains(t, server.ReadLog(), "message authentication failed")
}

func TestDataOpensAfterMasterKeyRotation(t *testing.T) {
	server, user := startWithUser(t)
	workbook := storePrivateText(user)
	expected := user.RestoreRecords()
	oldKey, newKey := server.Options.Config.EncryptionKeys[0], apitest.GenerateKey()

	server.StartPeer(useMasterKeys(newKey, oldKey))
	client := server.StartPeer(useMasterKeys(newKey)).NewClient(user.Token)

	assert.Equal(t, expected, client.RestoreRecords())
	assert.Equal(t, privateText, string(client.Get("/workbooks/"+workbook.ID).Body))
}

func TestStartFailsWithoutMasterKeyInUse(t *testing.T) {
	server, _ := startWithUser(t)
	options := server.Options
	options.Config.EncryptionKeys = [][]byte{apitest.GenerateKey()}

	_, err := app.New(t.Context(), options)

	assert.ErrorContains(t, err, "ENCRYPTION_KEYS")
}
