/** Styling a view costs far more than filling it. A framed one gets its children by context, so that they can change without it. */
import { createContext, memo, type ComponentType, type ReactNode } from 'react';

type FramedProps<Props> = Omit<Props, 'children'> & { children?: ReactNode };

/** It is styled again only when one of its other props changes. */
export function framed<Props>(
  Host: ComponentType<Props>,
): ComponentType<FramedProps<Props>> {
  const Content = createContext<ReactNode>(null);
  const content = <Content.Consumer>{children => children}</Content.Consumer>;
  const Frame = memo(function Frame(props: object): ReactNode {
    return <Host {...(props as Props)}>{content}</Host>;
  });

  return function Framed({ children, ...props }): ReactNode {
    return (
      <Content value={children}>
        <Frame {...props} />
      </Content>
    );
  };
}
