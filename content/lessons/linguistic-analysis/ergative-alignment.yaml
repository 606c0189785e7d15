takeaway: An ergative system marks the doer of a transitive verb specially, and treats the subject of an intransitive verb like an object.
keywords: [ergative, absolutive, alignment, Basque, Dyirbal, case, transitive, split ergativity, Hindi]
steps:
  her-arrived:
    title: “Her arrived”
    text: English says "**She** arrived" and "**She** saw **her**". Imagine a language that said "**Her** arrived", but kept "**She** saw **her**". Would it ever be unclear who did what?
    reveal: Never. With only one participant, there is nothing to confuse. Basque, Tibetan, Inuit and many Australian and Mayan languages group their roles like this.
  three-roles:
    text: So "subject" hides two roles. Call the sole participant of an intransitive verb **S**. Call the doer of a transitive verb **A**, and the one affected **P**. Only A and P need telling apart. How a language groups the three is its **alignment**.
    figure:
      alt: S stands above A and P. Accusative alignment groups S with A as nominative, leaving P as accusative. Ergative alignment groups S with P as absolutive, leaving A as ergative.
      drawing:
        height: 196
        sliders:
          ergative: { label: Alignment, stages: [Accusative, Ergative], value: 1 }
        svg: |
          <path d="M160 44L{90+140*ergative} 126" color=blue-soft sw=74/><circle cx={230-140*ergative} cy=126 r=37 fill=orange-soft/>
          <g size=24 bold><text x=160 y=36>S</text><text x=90 y=118>A</text><text x=230 y=118>P</text></g><g size=12><text x=160 y=59>arrives</text><text x=90 y=141>sees</text><text x=230 y=141>is seen</text></g>
          <text x={90+140*ergative} y=180 bold color=blue>{ergative == 1 ? 'absolutive' : 'nominative'}</text><text x={230-140*ergative} y=180 bold color=orange>{ergative == 1 ? 'ergative' : 'accusative'}</text>
  count-ergatives:
    estimate: "\"The dog barked. The dog chased the cat. The cat fled. The girl caught the cat.\" In a language with ergative case, what percentage of these six noun phrases would be ergative?"
    figure: three-roles
    answer: 33
    unit: '%'
    tolerance: 0.04
    hint: Label each one S, A or P.
    why: Only the chasing dog and the girl are A, which is two of the six. The barking dog is S, however active it is.
  dyirbal:
    text: To find a language's alignment, always start with an intransitive sentence. Then see which noun in a transitive sentence has the same form. Here is Dyirbal, from north-eastern Australia. Its word order is very free, so only the endings can be trusted.
    figure:
      alt: Ŋuma banaganyu means father returned. Yabu banaganyu means mother returned. Ŋuma yabuŋgu buran means mother saw father.
      caption: After R. M. W. Dixon.
      table: |
        Dyirbal | English
        ŋuma banaganyu | Father returned
        yabu banaganyu | Mother returned
        ŋuma yabuŋgu buran | Mother saw father
  translate:
    tap: How would you say "Father saw mother" in Dyirbal?
    figure: dyirbal
    answer: yabu ŋumaŋgu buran
    wrong:
      yabuŋgu ŋuma buran: The ending is still on "mother", so she is still the one who sees.
      ŋuma yabu buran: Neither noun is marked as the doer.
      ŋumaŋgu yabuŋgu buran: Only the doer takes the ending.
    hint: Work out which role the ending marks in the third sentence.
    why: The bare form serves for S and P, while *-ŋgu* marks A. So "father" takes the ending, and "mother" loses it.
  unknown:
    match: In four invented languages, *mi* is "woman". Its forms are listed for "the woman sleeps", "the woman sees it" and "it sees the woman". Name each alignment.
    answer:
      mi, mi, mita: Accusative
      mi, miku, mi: Ergative
      mi, miku, mita: All three roles distinct
      mi, mi, mi: No case marking
    hint: The forms are in the order S, A, P. Which is the odd one out?
    why: A special P is accusative, and a special A is ergative. Marking all three differently is rare, perhaps because it is more than clarity needs.
  split:
    title: Hardly ever all the way
    text: Most ergative languages are ergative only in part. Hindi marks A with *ne*, but only for completed actions. So "Ram reads a book" has plain *Rām*, while "Ram read a book" has *Rām ne*. This is **split ergativity**.
    audio:
      - { label: Ram reads a book, alt: Rām kitāb paṛhtā hai, say: राम किताब पढ़ता है, language: hi-IN }
      - { label: Ram read a book, alt: Rām ne kitāb paṛhī, say: राम ने किताब पढ़ी, language: hi-IN }
  hindi:
    gap: Hindi uses the ergative marker *ne* only for completed actions. You would expect it after "Sita" in the translation of ___.
    answer: Sita wrote a letter
    wrong: [Sita arrived, Sita is writing a letter, Ram saw Sita]
    hint: Two conditions must hold, one about her role and one about the verb.
    why: She must be A, and the action must be complete. In the others, she is S, or the action is ongoing, or she is P.
  hierarchy:
    text: Dyirbal splits differently. Its words for "I" and "you" follow the accusative pattern, while its nouns are ergative. Such splits tend to follow a scale, from speakers through other people and animals down to things. One explanation is that a marker goes where a role is least expected.
  likelihood:
    sort: Ergative marking tends to go on the least expected doers. Order these by how likely they are to get it, in a language with such a split.
    answer: [I, the woman, the dog, the falling rock]
    ends: [Least likely, Most likely]
    hint: Who most often does things to others, in everyday talk?
    why: Languages cut this scale at different points. But if one kind of doer gets ergative marking, those further down the scale nearly always do too.
