// Stands in for a style sheet under Jest.
