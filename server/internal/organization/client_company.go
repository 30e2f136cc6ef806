package organization

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

var clientCompanies = resource{
	name:         "client company",
	table:        "client_companies",
	ownCondition: "client_companies.id IN (SELECT client_company_id FROM " + assignedProjects + ")",
	topics:       []string{"client-companies", "work-locations", "projects", "assignments"},
	referencingTables: map[string]string{
		"projects_client_company_fkey":       "projects",
		"work_locations_client_company_fkey": "work_locations",
	},
}

var clientCompanyOrder = pagination.Order[model.ClientCompany]{
	Columns: []string{"sort_name", "id"},
	GetKey:  func(row *model.ClientCompany) []any { return []any{&row.SortName, &row.ID} },
}

// ListClientCompanies returns a page of the clients that the caller may read.
func (h *Handler) ListClientCompanies(ctx context.Context, request api.ListClientCompaniesRequestObject) (api.ListClientCompaniesResponseObject, error) {
	params := request.Params
	query := clientCompanies.queryReadable(h.DB.WithContext(ctx), access.GetCaller(ctx)).Scopes(
		database.Search(params.Search, "name", "tax_id"),
		database.WhereSet("lower(name) = lower(?)", params.Name),
		database.WhereSet("lower(tax_id) = lower(?)", params.TaxID),
		database.WhereSet("active = ?", params.Active))
	page, err := pagination.Fetch(query, clientCompanyOrder, params.Limit, params.Cursor)
	return api.ListClientCompanies200JSONResponse{Items: pagination.MapRows(page.Rows, convertClientCompany), NextCursor: page.NextCursor}, err
}

// GetClientCompany returns one client.
func (h *Handler) GetClientCompany(ctx context.Context, request api.GetClientCompanyRequestObject) (api.GetClientCompanyResponseObject, error) {
	client, err := findRow[model.ClientCompany](clientCompanies.queryReadable(h.DB.WithContext(ctx), access.GetCaller(ctx)), clientCompanies, request.ID)
	return api.GetClientCompany200JSONResponse(convertClientCompany(client)), err
}

// CreateClientCompany adds a client.
func (h *Handler) CreateClientCompany(ctx context.Context, request api.CreateClientCompanyRequestObject) (api.CreateClientCompanyResponseObject, error) {
	body := request.Body
	client := model.ClientCompany{
		ID: model.NewID(), FirmID: access.GetCaller(ctx).FirmID, Name: body.Name, Active: optional.ValueOr(body.Active, true),
		TaxID: optional.NilIfEmpty(optional.ToPointer(body.TaxID)), Notes: optional.NilIfEmpty(optional.ToPointer(body.Notes)),
	}
	err := h.writeResource(ctx, clientCompanies, func(tx *gorm.DB, _ *access.Caller) error {
		return tx.Create(&client).Error
	})
	return api.CreateClientCompany201JSONResponse(convertClientCompany(client)), err
}

// UpdateClientCompany changes, deactivates or reactivates a client.
func (h *Handler) UpdateClientCompany(ctx context.Context, request api.UpdateClientCompanyRequestObject) (api.UpdateClientCompanyResponseObject, error) {
	var client model.ClientCompany
	err := h.writeResource(ctx, clientCompanies, func(tx *gorm.DB, caller *access.Caller) (err error) {
		if client, err = lockRow[model.ClientCompany](tx, caller, clientCompanies, request.ID); err != nil {
			return err
		}
		optional.Apply(&client.Name, request.Body.Name)
		optional.Apply(&client.Active, request.Body.Active)
		optional.ApplyNullable(&client.TaxID, request.Body.TaxID)
		optional.ApplyNullable(&client.Notes, request.Body.Notes)
		client.TaxID, client.Notes = optional.NilIfEmpty(client.TaxID), optional.NilIfEmpty(client.Notes)
		return updateRow(tx, &client)
	})
	return api.UpdateClientCompany200JSONResponse(convertClientCompany(client)), err
}

// DeleteClientCompany deletes a client that nothing uses.
func (h *Handler) DeleteClientCompany(ctx context.Context, request api.DeleteClientCompanyRequestObject) (api.DeleteClientCompanyResponseObject, error) {
	return api.DeleteClientCompany204Response{}, h.deleteUnused(ctx, clientCompanies, &model.ClientCompany{}, request.ID)
}

func convertClientCompany(client model.ClientCompany) api.ClientCompany {
	return api.ClientCompany{
		ID: client.ID, FirmID: client.FirmID, Name: client.Name, Active: client.Active,
		TaxID: client.TaxID, Notes: client.Notes,
	}
}
