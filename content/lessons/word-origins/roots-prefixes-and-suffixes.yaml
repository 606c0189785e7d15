takeaway: Many long words are a root with prefixes and suffixes added one at a time, so knowing a few parts unlocks many words.
keywords: [root, prefix, suffix, word parts, vocabulary, Latin roots, morpheme, long words]
steps:
  port:
    title: What is a porter doing in “export”?
    icon: luggage
    text: A *porter*, a *portable* radio, an *export* and a *portfolio* have four letters in common. What idea do they share?
    reveal: "**Carrying.** All go back to the Latin *portare*, to carry. A portfolio carries leaves of paper."
  prefixes:
    text: The core of a word is its **root**. A part added in front is a **prefix**, and Latin prefixes often give a direction. Change this one and watch where the load goes. Even an abstract word like *report* began as a picture, of news carried back.
    figure:
      alt: A crate and a house. For import the crate goes in, for export it comes out, for transport it crosses a river, and for report it goes away and comes back.
      drawing:
        height: 180
        sliders:
          prefix: { label: Prefix, stages: [im-, ex-, trans-, re-], value: 1 }
        let: { names: [im, ex, trans, re], senses: [in, out, across, back] }
        svg: |
          <rect x=8 y=100 w=304 h=10 rx=5 fill=green-mid/><icon name=house x=56 y=66 size=76/>
          <box x=200 y=136 w=72 h=30 size=17 bold color=blue>port</box><text x=200 y=166>carry</text>
          <path if="prefix == 2" d="M150 100H220L214 110H156Z" fill=blue-mid/>
          <icon name=package x="{prefix == 0 or prefix == 3 ? 116 : 276}" y=82 size=36/>
          <g color=orange sw=3.5><arrow if="prefix == 0" from=280,80 to=142,80/><arrow if="prefix == 1" from=102,80 to=250,80/><arrow if="prefix == 2" d="M116 88Q184 0 254 72"/><arrow if="prefix == 3" d="M110 36H250A22 22 0 0 1 250 80H142"/></g>
          <box x=122 y=136 w=72 h=30 size=17 bold color=orange>{names[prefix]}</box><text x=122 y=166>{senses[prefix]}</text>
  tract:
    match: The root *tract* means "pull", and *ject* means "throw". Match each word to its original picture.
    figure: prefixes
    answer: { extract: Pull out, retract: Pull back, reject: Throw back, inject: Throw in }
    hint: Cover the root, and ask which direction is left.
    why: A dentist extracts a tooth, and a cat retracts its claws. You throw back what you reject. *In-* and *im-* are the same prefix.
  suffixes:
    text: A **suffix** goes on the end, and often changes the word's job. *Predict* is something that you do. *Predictable* describes a thing. *Predictability* names the quality. The parts go on one at a time, and each wraps round everything built so far.
    figure:
      alt: Nested boxes. The root dict, say, is inside predict, which is inside predictable, which is inside unpredictable.
      drawing:
        height: 132
        svg: |
          <rect x=8 y=6 w=304 h=96 rx=18 color=purple/><rect x=66 y=15 w=237 h=78 rx=14 color=green/><rect x=75 y=24 w=152 h=60 rx=11 color=orange/><rect x=146 y=33 w=72 h=42 rx=8 color=blue/>
          <g size=20 bold><text x=37 y=54>un</text><text x=110 y=54>pre</text><text x=182 y=54>dict</text><text x=265 y=54>able</text></g>
          <text x=37 y=118>not</text><text x=110 y=118>before</text><text x=182 y=118>say</text><text x=265 y=118>can be</text>
  count-parts:
    gap: Counting its root and every prefix and suffix, the word *unhelpfulness* has ___ parts.
    answer: 4
    accept: [four]
    hint: Peel off one meaningful piece at a time until nothing more comes away.
    why: It grows from *help* to *helpful*, *unhelpful* and *unhelpfulness*.
  build-order:
    sort: Put these words in the order in which they were built, one part at a time.
    answer: [nation, national, nationalise, denationalise]
    ends: [Start, Finish]
    hint: Each word must contain the whole of the one before.
    why: The suffix *-al* makes a describing word, *-ise* turns that into an action, and *de-* reverses the action.
  unlockable:
    tap: "*Unlockable* can be built in two orders. If you first make *lockable*, and only then add *un-*, what kind of door does it describe?"
    answer: One that cannot be locked
    wrong:
      One that can be unlocked: That meaning comes from building *unlock* first, and adding *-able* last.
      One that cannot be unlocked: That would need *un-* twice.
      One that has been left unlocked: The suffix *-able* is about what can be done, not what has been.
    hint: The last part to be added applies to the whole of the rest.
    why: A lockable door can be locked, and *un-* denies that. The same three parts, joined in another order, give a different meaning.
  disguises:
    title: Parts in disguise
    text: Try saying "inpossible" quickly. Your lips close early for the *p*, and out comes *im-*. Latin speakers did the same. Their prefix *in-*, which could also mean "not", bent to match the next sound, giving us *impossible*, *illegal* and *irregular*.
  decode:
    tap: The Latin root *voc* means "call". Going by its parts, what is an *irrevocable* decision?
    answer: One that cannot be called back
    wrong:
      One that can be called back: That leaves out *ir-*, a disguised form of "not".
      One that cannot be called out: “Out” would be *e-* or *ex-*.
      One that is called beforehand: “Before” would be *pre-*.
    hint: Split it as ir, re, voc, able.
    why: The parts say "not, back, call, can be". They give a strong clue, though a word's meaning can drift away from them.
  bargain:
    estimate: You learn 8 prefixes and 12 roots. Suppose that half of all their possible pairings are real words. How many words do those 20 parts help you with?
    answer: 48
    unit: words
    tolerance: 0
    hint: Any prefix could go with any root.
    why: There are 8 × 12 = 96 pairings, and half of that is 48. Parts add up, but words multiply.
