package demo

func (s *seeder) requestDeletion() {
	s.post("noah", "/deletion-requests", nil)
}
