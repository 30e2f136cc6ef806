package health

import (
	"context"

	"sitehour/server/internal/api"
)

var healthy = api.HealthJSONResponse{Status: "ok"}

// GetLiveness answers as long as the process serves requests.
func (h *Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{HealthJSONResponse: healthy}, nil
}

// GetReadiness answers 200 when the database does.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{HealthJSONResponse: healthy}, nil
}
