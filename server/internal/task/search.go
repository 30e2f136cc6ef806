package task

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// searchWord is one word of a search, with the projects and employees whose names contain it.
type searchWord struct {
	Folded      string
	ProjectIDs  pq.StringArray `gorm:"type:uuid[]"`
	AssigneeIDs pq.StringArray `gorm:"type:uuid[]"`
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// loadSearchWords matches the small tables first, so that the search of tasks can use its indexes.
func loadSearchWords(db *gorm.DB, firmID uuid.UUID, text string) ([]searchWord, error) {
	var words []searchWord
	err := db.Raw(`
		SELECT folded,
			ARRAY(SELECT id FROM projects WHERE firm_id = @firm AND strpos(`+foldedProjectText+`, folded) > 0) AS project_ids,
			ARRAY(SELECT id FROM employees WHERE firm_id = @firm AND strpos(sort_name, folded) > 0) AS assignee_ids
		FROM (SELECT DISTINCT fold_text(word) FROM unnest(CAST(@words AS text[])) word) words (folded)`,
		map[string]any{"firm": firmID, "words": pq.StringArray(strings.Fields(text))}).Scan(&words).Error
	return words, err
}

// whereMatching is the scope of the tasks that have every word in their title, project or assignee.
func whereMatching(words []searchWord) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for _, word := range words {
			db = db.Where("tasks.folded_title LIKE ? OR tasks.project_id = ANY (?) OR tasks.assignee_id = ANY (?)",
				"%"+likeEscaper.Replace(word.Folded)+"%", word.ProjectIDs, word.AssigneeIDs)
		}
		return db
	}
}
