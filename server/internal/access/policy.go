package access

import (
	"fmt"
	"slices"

	"sitehour/server/internal/api"
	"sitehour/server/internal/problem"
)

// Policy says who may call an operation. The zero value allows nobody.
type Policy struct {
	IsPublic         bool
	allowsAnyAccount bool
	permissions      []api.Permission
}

// ParsePolicy reads the value of an operation's x-access extension.
func ParsePolicy(extension any) (Policy, error) {
	switch extension {
	case "public":
		return Policy{IsPublic: true}, nil
	case "account":
		return Policy{allowsAnyAccount: true}, nil
	case "employee":
		return Policy{permissions: []api.Permission{api.PermissionTrackTime}}, nil
	}

	names, _ := extension.([]any)
	if len(names) == 0 {
		return Policy{}, fmt.Errorf("x-access is %v, expected public, account, employee or a list of permissions", extension)
	}
	var policy Policy
	for _, name := range names {
		permission := api.Permission(fmt.Sprint(name))
		if !permission.Valid() {
			return Policy{}, fmt.Errorf("x-access names the unknown permission %q", permission)
		}
		policy.permissions = append(policy.permissions, permission)
	}
	return policy, nil
}

// Authorize returns a 403 unless the policy allows the signed-in caller.
func (p Policy) Authorize(caller *Caller) error {
	if p.allowsAnyAccount || slices.ContainsFunc(p.permissions, caller.Can) {
		return nil
	}
	return problem.Forbidden("the operation needs one of the permissions %v", p.permissions)
}
