name: React
description: Interactive screens from small parts. Best after JavaScript and HTML.
icon: atom-symbol
tint: purple
examples:
  - title: Hello
    source: |
      export default function App() {
        return <h1>Hello!</h1>;
      }
  - title: Colour mixer
    source: |
      import { useState } from "react";

      export default function App() {
        const [hue, setHue] = useState(25);
        const style = {
          padding: 24,
          borderRadius: 16,
          background: `hsl(${hue} 90% 70%)`,
        };
        return (
          <div style={style}>
            <h2>Hue {hue}°</h2>
            <input
              type="range"
              max={360}
              value={hue}
              onChange={event =>
                setHue(event.target.value)}
            />
          </div>
        );
      }
  - title: Ticking clock
    source: |
      import { useEffect, useState }
        from "react";

      const readTime = () =>
        new Date().toLocaleTimeString();

      export default function App() {
        const [time, setTime] =
          useState(readTime);
        useEffect(() => {
          const timer = setInterval(
            () => setTime(readTime()), 1000);
          return () => clearInterval(timer);
        }, []);
        return <h1>{time}</h1>;
      }
lessons:
  react-components:
    title: A function that draws
    explanation: >
      A React **component** is a function that returns what should be on the screen, written in HTML-like tags called JSX. It returns one outer element, which can hold as many others as you like.
    task: >
      Under the heading, add a paragraph that says `Open all night`.
    hint: >
      A paragraph uses the same tag as in HTML. Keep it inside the outer element.
    starter: |
      export default function App() {
        return (
          <div>
            <h1>Owl Café</h1>
          </div>
        );
      }
    solution: |
      export default function App() {
        return (
          <div>
            <h1>Owl Café</h1>
            <p>Open all night</p>
          </div>
        );
      }
    checks:
      - { label: The paragraph under the heading, selector: h1 ~ p, expected: Open all night }
  react-expressions:
    title: Curly brackets
    explanation: >
      Words between JSX tags are shown exactly as written. Curly brackets switch back to JavaScript: `<p>{2 + 3}</p>` shows 5. Any variable or calculation can go inside.
    task: >
      Make the bill work out its own total, so that it reads `Total: 12`.
    hint: >
      The calculation is being treated as words. Mark where the JavaScript starts and ends.
    starter: |
      export default function App() {
        const cups = 4;
        const price = 3;
        return <p>Total: cups * price</p>;
      }
    solution: |
      export default function App() {
        const cups = 4;
        const price = 3;
        return <p>Total: {cups * price}</p>;
      }
    checks:
      - { label: The bill, selector: p, expected: "Total: 12" }
  react-props:
    title: Pass it down
    explanation: >
      Your own components can be used as tags, as long as their names start with a capital. Their attributes arrive as **props**: `<Dish name="Soup" />` calls `Dish`, and `{ name }` in its brackets picks that prop out.
    task: >
      Each dish is given a price, but ignores it. Show it, as in `Soup costs 5`.
    hint: >
      Only `Dish` needs changing. Pick out a second prop after a comma, then use it in the paragraph.
    starter: |
      function Dish({ name }) {
        return <p>{name}</p>;
      }

      export default function App() {
        return (
          <div>
            <Dish name="Soup" price={5} />
            <Dish name="Rice" price={4} />
          </div>
        );
      }
    solution: |
      function Dish({ name, price }) {
        return <p>{name} costs {price}</p>;
      }

      export default function App() {
        return (
          <div>
            <Dish name="Soup" price={5} />
            <Dish name="Rice" price={4} />
          </div>
        );
      }
    checks:
      - { label: The dishes, selector: p, expected: [Soup costs 5, Rice costs 4] }
  react-conditions:
    title: This or that
    explanation: >
      A component can show different things for different props. Inside curly brackets, `test ? a : b` gives `a` when the test is true and `b` when it isn't.
    task: >
      Make `Stock` say `Sold out` when its count is 0, and `Available` otherwise.
    hint: >
      Ask a question about the count. Both answers are strings, so they need quotes.
    starter: |
      function Stock({ count }) {
        return <p>Available</p>;
      }

      export default function App() {
        return (
          <div>
            <Stock count={3} />
            <Stock count={0} />
          </div>
        );
      }
    solution: |
      function Stock({ count }) {
        return <p>{count > 0 ? "Available" : "Sold out"}</p>;
      }

      export default function App() {
        return (
          <div>
            <Stock count={3} />
            <Stock count={0} />
          </div>
        );
      }
    checks:
      - { label: The two labels, selector: p, expected: [Available, Sold out] }
  react-lists:
    title: From data to a list
    explanation: >
      To show an array, turn each item into an element with `map`, as in `names.map(name => <b key={name}>{name}</b>)`. The `key` must be different for each item, so that React can tell them apart when the list changes.
    task: >
      Show every tea as its own list item.
    hint: >
      Replace the single item with curly brackets that map over the array. Each tea becomes an `li`.
    starter: |
      const teas = ["Chai", "Mate", "Sencha"];

      export default function App() {
        return (
          <ul>
            <li>{teas[0]}</li>
          </ul>
        );
      }
    solution: |
      const teas = ["Chai", "Mate", "Sencha"];

      export default function App() {
        return (
          <ul>
            {teas.map(tea => (
              <li key={tea}>{tea}</li>
            ))}
          </ul>
        );
      }
    checks:
      - { label: The list items, selector: li, expected: [Chai, Mate, Sencha] }
  react-state:
    title: Remember a number
    explanation: >
      `useState(0)` gives a component a memory that starts at 0. It returns the current value and a function that sets a new one. Calling that function makes React draw the component again. Changing a plain variable doesn't.
    task: >
      Make each tap on the button add one cup.
    hint: >
      Inside `addCup`, call the setter with a value one higher than the current one.
    starter: |
      import { useState } from "react";

      export default function App() {
        const [cups, setCups] = useState(0);
        function addCup() {

        }
        return (
          <button onClick={addCup}>
            Cups: {cups}
          </button>
        );
      }
    solution: |
      import { useState } from "react";

      export default function App() {
        const [cups, setCups] = useState(0);
        function addCup() {
          setCups(cups + 1);
        }
        return (
          <button onClick={addCup}>
            Cups: {cups}
          </button>
        );
      }
    checks:
      - { label: The button at first, selector: button, expected: "Cups: 0" }
      - { label: The button after two taps, click: [button, button], selector: button, expected: "Cups: 2" }
  react-toggle:
    title: Show and hide
    explanation: >
      State can be `true` or `false` too, and `!` flips one into the other. `{test && <p>Hi</p>}` shows the paragraph only while the test is true, and nothing at all otherwise.
    task: >
      Hide the answer at first. Each tap should show it or hide it again.
    hint: >
      There are two jobs: make the paragraph depend on the state, and make the button set the opposite of the current state.
    starter: |
      import { useState } from "react";

      export default function App() {
        const [open, setOpen] = useState(false);
        const toggle = () => setOpen(true);
        return (
          <div>
            <button onClick={toggle}>
              A group of owls is…
            </button>
            <p>A parliament</p>
          </div>
        );
      }
    solution: |
      import { useState } from "react";

      export default function App() {
        const [open, setOpen] = useState(false);
        const toggle = () => setOpen(!open);
        return (
          <div>
            <button onClick={toggle}>
              A group of owls is…
            </button>
            {open && <p>A parliament</p>}
          </div>
        );
      }
    checks:
      - { label: The answer at first, selector: p, expected: [] }
      - { label: After one tap, click: button, selector: p, expected: A parliament }
      - { label: After another tap, click: button, selector: p, expected: [] }
  react-inputs:
    title: Follow the typing
    explanation: >
      An input whose `value` comes from state shows only what the state holds. To let people type, give it an `onChange` function. React calls that with an event, and `event.target.value` is the new text.
    task: >
      The name box is stuck. Make the greeting follow whatever is typed.
    hint: >
      `update` is already called on every keystroke. It needs to pass the new text to the setter.
    starter: |
      import { useState } from "react";

      export default function App() {
        const [name, setName] = useState("");
        function update(event) {

        }
        return (
          <div>
            <input value={name}
              onChange={update} />
            <p>Welcome, {name}</p>
          </div>
        );
      }
    solution: |
      import { useState } from "react";

      export default function App() {
        const [name, setName] = useState("");
        function update(event) {
          setName(event.target.value);
        }
        return (
          <div>
            <input value={name}
              onChange={update} />
            <p>Welcome, {name}</p>
          </div>
        );
      }
    checks:
      - { label: After typing Noor, type: Noor, selector: p, expected: "Welcome, Noor" }
      - { label: After typing Kai, type: Kai, selector: p, expected: "Welcome, Kai" }
  react-callbacks:
    title: Tell the parent
    explanation: >
      When several components depend on one value, keep it in their shared parent. The parent passes a **function** down as a prop, and a child calls it to report what happened. Data flows down, and events flow up.
    task: >
      Only the first button works. Make the second one change the order too.
    hint: >
      Compare the two `Size` tags. One of them has no way to reach the parent's state.
    starter: |
      import { useState } from "react";

      function Size({ name, onPick }) {
        const pick = () => onPick?.(name);
        return (
          <button id={name} onClick={pick}>
            {name}
          </button>
        );
      }

      export default function App() {
        const [size, setSize] = useState("?");
        return (
          <div>
            <Size name="S" onPick={setSize} />
            <Size name="L" />
            <p>Size {size}</p>
          </div>
        );
      }
    solution: |
      import { useState } from "react";

      function Size({ name, onPick }) {
        const pick = () => onPick?.(name);
        return (
          <button id={name} onClick={pick}>
            {name}
          </button>
        );
      }

      export default function App() {
        const [size, setSize] = useState("?");
        return (
          <div>
            <Size name="S" onPick={setSize} />
            <Size name="L" onPick={setSize} />
            <p>Size {size}</p>
          </div>
        );
      }
    checks:
      - { label: After tapping S, click: "#S", selector: p, expected: Size S }
      - { label: After tapping L, click: "#L", selector: p, expected: Size L }
  react-array-state:
    title: A list that grows
    explanation: >
      Setting state makes React redraw only if the new value is **different**. An array that you `push` to is still the same array, so nothing happens. Make a new one instead: `[...old, extra]` copies the old items and adds one more.
    task: >
      The loyalty card never gets a stamp. Make each tap add one.
    hint: >
      Leave the existing array untouched, and hand the setter a fresh copy with a star on the end.
    starter: |
      import { useState } from "react";

      export default function App() {
        const [card, setCard] = useState([]);
        function stamp() {
          card.push("★");
          setCard(card);
        }
        return (
          <div>
            <button onClick={stamp}>
              Stamp
            </button>
            <p>Card: {card.join(" ")}</p>
          </div>
        );
      }
    solution: |
      import { useState } from "react";

      export default function App() {
        const [card, setCard] = useState([]);
        function stamp() {
          setCard([...card, "★"]);
        }
        return (
          <div>
            <button onClick={stamp}>
              Stamp
            </button>
            <p>Card: {card.join(" ")}</p>
          </div>
        );
      }
    checks:
      - { label: After one tap, click: button, selector: p, expected: "Card: ★" }
      - { label: After two more, click: [button, button], selector: p, expected: "Card: ★ ★ ★" }
