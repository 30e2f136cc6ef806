package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// textParameterOIDs are the types whose Go values reach the driver as strings. pgx would try the
// binary format first, fail, and convert, which took a tenth of the server's CPU time.
var textParameterOIDs = []uint32{pgtype.UUIDOID, pgtype.DateOID, pgtype.NumericOID, pgtype.UUIDArrayOID, pgtype.TextArrayOID}

type textParameterCodec struct {
	pgtype.Codec
}

func (textParameterCodec) PreferredFormat() int16 {
	return pgtype.TextFormatCode
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// Instants would otherwise come back in the process's zone.
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	for _, oid := range textParameterOIDs {
		if builtIn, ok := types.TypeForOID(oid); ok {
			types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: textParameterCodec{builtIn.Codec}})
		}
	}
	return nil
}
