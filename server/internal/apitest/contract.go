package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"tallyline/server/api"
)

// WorkbookMediaType is the Content-Type of a downloaded workbook.
const WorkbookMediaType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// Contract is the parsed OpenAPI document.
type Contract struct {
	Document *openapi3.T
	router   routers.Router
}

var parseContractOnce = sync.OnceValues(func() (Contract, error) {
	openapi3filter.RegisterBodyDecoder(WorkbookMediaType, openapi3filter.FileBodyDecoder)
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(api.Document)
	if err != nil {
		return Contract{}, err
	}
	if err := document.Validate(loader.Context); err != nil {
		return Contract{}, err
	}
	router, err := gorillamux.NewRouter(document)
	return Contract{Document: document, router: router}, err
})

// LoadContract fails the test if api/openapi.yaml is not a valid OpenAPI document.
func LoadContract(t testing.TB) Contract {
	t.Helper()
	contract, err := parseContractOnce()
	require.NoError(t, err)
	return contract
}

// GetSchema returns a component schema.
func (c Contract) GetSchema(name string) *openapi3.Schema {
	return c.Document.Components.Schemas[name].Value
}

// ValidateValue checks the JSON form of value against a component schema.
func ValidateValue(t testing.TB, schemaName string, value any) error {
	t.Helper()
	var decoded any
	require.NoError(t, json.Unmarshal(EncodeJSON(t, value), &decoded))
	return LoadContract(t).GetSchema(schemaName).VisitJSON(decoded)
}

// assertConformance fails the test if response is not documented for request, or if the server accepted
// a request that the document forbids.
func assertConformance(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	route, pathParameters, err := LoadContract(t).router.FindRoute(request)
	require.NoError(t, err, "%s %s is not documented", request.Method, request.URL.Path)
	options := &openapi3filter.Options{
		AuthenticationFunc:    openapi3filter.NoopAuthenticationFunc,
		IncludeResponseStatus: true,
	}
	requestInput := &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParameters, Route: route, Options: options,
	}
	if response.Status < http.StatusBadRequest {
		require.NoError(t, openapi3filter.ValidateRequest(t.Context(), requestInput), "accepted request violates the contract")
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: requestInput,
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                options,
	}), "response violates the contract")
}
