from maju.glossaries.terminology import TermIndex, Terminology, TermRecord


def create_terminology(source, target, terms):
    """terms maps source texts to target texts."""
    records = [
        TermRecord(source, source_text, target, target_text) for source_text, target_text in terms.items()
    ]
    return Terminology((TermIndex(records),))


class ScriptedTranslator:
    """Answers with replies in order, and then repeats the last."""

    def __init__(self, *replies):
        self.tasks = []
        self._replies = replies

    async def translate_sentence(self, task, priority):
        self.tasks.append(task)
        return self._replies[min(len(self.tasks), len(self._replies)) - 1]


def list_underlined_texts(result):
    units = result.text.encode("utf-16-le")
    return [units[item.start * 2 : item.end * 2].decode("utf-16-le") for item in result.term_ranges]
