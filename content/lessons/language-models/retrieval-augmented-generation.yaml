takeaway: Retrieval finds relevant passages and pastes them into the prompt, so a model can answer from documents that it was never trained on, if the search succeeds.
keywords: [RAG, retrieval, search, documents, citations, chunks, vector database, up-to-date answers]
steps:
  ferry:
    title: The timetable changed this morning
    icon: ferry
    text: A ferry company's assistant was trained last year, yet it correctly tells you about today's new sailing times. Nobody has altered a single weight. How does it know?
    reveal: It was **handed the page**. A search ran first, and its results were placed in the prompt. This is **retrieval-augmented generation**.
  nearest:
    text: In advance, the documents are cut into short **chunks**, and each gets an embedding. Your question is embedded too, and the nearest chunks are fetched. "Can I bring my dog?" lands near the rule on pets, although they may share no words. Fetching more chunks widens the net.
    figure:
      alt: Chunks lie at different distances from a question about a dog. From nearest to farthest they are Pets, Hot dogs, Luggage, Vaccines, Cabins and Fares. A slider sets how many are fetched.
      caption: A sketch of the embedding space.
      drawing:
        height: 210
        sliders:
          chunkCount: { label: Chunks fetched, min: 1, max: 6, step: 1, value: 1 }
        let: { names: [Pets, Hot dogs, Luggage, Vaccines, Cabins, Fares], distances: [42, 66, 90, 114, 142, 170], angles: [20, 240, 150, 330, 30, 355] }
        svg: |
          <circle cx=116 cy=100 r={distances[chunkCount-1]+12} color=teal dashed/><icon name=dog-face x=116 y=100 size=32/>
          <repeat n=6><g transform="translate({116+distances[i]*cosd(angles[i])} {100-distances[i]*sind(angles[i])})"><path d="M-8 -10h11l5 5v15h-16Z" fill="{i < chunkCount ? 'orange-mid' : 'grey-mid'}"/><path d="M-4 -1h8M-4 4h8" stroke=black sw=1.2 opacity=0.5/><text x=0 y=20 size=12 bold halo>{names[i]}</text></g></repeat>
  enough:
    gap: A full answer about bringing a dog needs both the Pets chunk and the Vaccines chunk. The search must fetch at least ___ chunks.
    figure: nearest
    answer: 4
    accept: [four]
    hint: Widen the circle until both are inside.
    why: Two irrelevant chunks rank above the one on vaccines. Similar is not the same as useful, so a wider net brings both evidence and clutter.
  pipeline:
    timeline: Order the steps of answering from a collection of documents.
    answer:
      Cut the documents into chunks: Last week
      Store an embedding for each chunk: Just after that
      Compare the question's embedding with the stored ones: On being asked
      Paste the closest chunks into the prompt: A moment later
      Generate the reply: Last of all
    hint: The model can use only what is in front of it when it starts writing.
    why: The slow preparation is done once. Updating a fact then means replacing one chunk, with no retraining.
  cuts:
    text: Where you cut matters. A chunk should be short enough to be about one thing. But a cut can part a rule from its exception, and the second half may not even name its subject. Letting chunks **overlap** makes it likelier that one of them holds the whole thought.
    figure:
      alt: Four lines of a document. Chunk 1 ends with "Dogs travel free." Chunk 2 begins "But not on night sailings." An overlapping chunk covers both sentences.
      drawing:
        height: 148
        let: { lines: [Bicycles cost extra., Dogs travel free., But not on night sailings., Cabins must be booked.] }
        svg: |
          <rect x=68 y=6 w=180 h=64 rx=8 fill=blue-soft/><rect x=68 y=76 w=180 h=64 rx=8 fill=purple-soft/><repeat n=4><text x=80 y={22+i*34} anchor=start>{lines[i]}</text></repeat>
          <text x=32 y=38 color=blue bold>Chunk 1</text><text x=32 y=108 color=purple bold>Chunk 2</text><rect x=73 y=41 w=182 h=64 rx=8 fill=none stroke=green dashed/><text x=288 y=73 color=green bold size=12>Overlap</text>
  chunk-count:
    estimate: A document has 1,100 tokens. Chunks are 200 tokens long, and each overlaps the one before by 50. How many chunks cover it?
    answer: 7
    unit: chunks
    tolerance: 0
    hint: After the first chunk, how many new tokens does each one add?
    why: The first covers 200, and the other 900 take six more at 150 each. Overlap costs a little extra storage.
  two-stages:
    text: A wrong answer can now come from the **library**, the **search** or the **writer**. The advantage is that you can look. Read the chunks that were fetched. A citation shows where to check, but does not prove that the source says what the reply claims.
    icon: magnifying-glass-tilted-left
  diagnose:
    match: An assistant that searches documents gives three wrong answers. Match each finding to the remedy.
    answer:
      It faithfully quoted last year's fares, the only ones stored: Update the documents
      The right passage was stored, but was ranked 40th: Improve the search
      The right passage was in the prompt, but was misread: Improve the model or its instructions
    hint: Find the first point at which the right information went missing.
    why: Each stage can only work with what the one before supplies. A cleverer model cannot quote a passage that it was never given.
