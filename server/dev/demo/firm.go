package demo

import (
	"fmt"
	"net/http"

	"sitehour/server/internal/auth"
)

func (s *seeder) createFirm() {
	_, err := auth.InviteOwner(s.dependencies.DB, people[0].getEmail())
	check(err)
	s.activateAccount(people[0])
	s.post(owner, "/firms", object{"name": "Meridian Engineering", "timeZone": firmZoneName, "currency": "EUR", "fullName": people[0].fullName})
	s.ids[owner] = fmt.Sprint(s.send(owner, http.MethodGet, "/me", nil)["id"])
}
